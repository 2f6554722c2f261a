import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { PinEdits, pinForm } from '../../model/fields';

export type PinFormControl = Control<z.input<typeof pinForm>, unknown, PinEdits>;
