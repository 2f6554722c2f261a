import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { onDashboard } from '../support/app';

function listenToVoiceOver() {
  const spoken = [];
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockImplementation((text, { queue }) => spoken.push(queue ? text : `interrupting: ${text}`));
  return spoken;
}

test('VoiceOver hears once of a lost link, its advice, and an All off that is not confirmed', async () => {
  const { app, board } = await onDashboard({ build: 'pro8' });
  await app.press('Edit layout');
  const spoken = listenToVoiceOver();
  board.module.isReachable = false;
  await act(async () => board.module.dropLink());
  await app.see('Retry 1 of 5 soon');
  await app.press('All off');
  expect(spoken.sort()).toEqual([
    expect.stringMatching(/^Connection lost\. Check/),
    'Disconnected',
    expect.stringMatching(/^Not confirmed\./),
  ]);
});

test('VoiceOver hears why a field was refused', async () => {
  const { app } = await onDashboard({ build: 'pro8' });
  const spoken = listenToVoiceOver();
  await app.editPin('D13', () => app.type('Label', ' '));
  expect(spoken).toEqual(['Enter a label.']);
});

test('Android’s keyboard leaves the form in view on a phone’s side', async () => {
  const { app } = await onDashboard({ build: 'pro8', connects: false });
  await app.press('Settings for D13');
  expect(screen.getByLabelText('Label')).toHaveProp('disableFullscreenUI', true);
});
