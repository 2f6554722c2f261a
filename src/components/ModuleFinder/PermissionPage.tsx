import { PROBLEMS } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import { scanNeedsLocation } from '../../services/platform/permissions';
import { askForBluetoothAndScan } from '../../store/controlActions';
import { MainAction, TextAction } from '../Common/Actions';
import { Message } from '../Common/Message';
import { Page } from '../Common/Page';
import { OPEN_SETTINGS } from '../Common/settingsActions';

const WHY =
  'The app needs Bluetooth to find your board’s module and talk to it. Nothing else leaves this phone.';
const WHY_LOCATION =
  ' This version of Android calls that permission Location. The app never reads where you are.';

export function PermissionPage({ denial }: { denial?: 'denied' | 'deniedForGood' }) {
  const dispatch = useAppDispatch();
  const ask = () => dispatch(askForBluetoothAndScan());
  const why = WHY + (scanNeedsLocation() ? WHY_LOCATION : '');
  return (
    <Page>
      {denial ? (
        <Message
          icon="bluetooth-off"
          title={PROBLEMS[denial].title}
          text={`${why}\n\n${PROBLEMS[denial].advice}`}
        >
          {OPEN_SETTINGS.map((action) => (
            <MainAction key={action.label} {...action} />
          ))}
          {denial === 'denied' && <TextAction label="Ask again" onPress={ask} />}
        </Message>
      ) : (
        <Message icon="bluetooth" title="Allow Bluetooth" text={why}>
          <MainAction label="Continue" onPress={ask} />
        </Message>
      )}
    </Page>
  );
}
