import type { Control } from 'react-hook-form';
import type { PinEdits, TypedPin } from '../../model/fields';

export type PinFormControl = Control<TypedPin, unknown, PinEdits>;
