import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { FieldError } from './Field';

beforeEach(() => jest.clearAllMocks());

it('announces a field error', async () => {
  await render(<FieldError message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

it('announces a banner that reports a failure', async () => {
  await render(<Banner tone="danger" message="Couldn't save" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Couldn't save");
});

it('does not announce an informative banner', async () => {
  await render(<Banner tone="accent" message="Choose Always" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
