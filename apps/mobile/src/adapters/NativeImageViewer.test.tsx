import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '@trisplit/ui';
import { Image } from 'react-native';
import { NativeImageViewer } from './NativeImageViewer';

async function renderViewer(onClose = jest.fn()) {
  jest
    .spyOn(Image, 'getSizeWithHeaders')
    .mockImplementation((_uri, _headers, onSuccess) => onSuccess(512, 512));
  render(
    <NativeImageViewer
      sources={[{ uri: 'file:///start.png' }, { uri: 'file:///finish.png' }]}
      backgroundColor="black"
      renderHeader={(imageIndex) => <Text>{`Image ${imageIndex}`}</Text>}
      onClose={onClose}
    />,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}

it('opens with the header of the first image', async () => {
  await renderViewer();

  expect(screen.getByText('Image 0')).toBeOnTheScreen();
});

it('calls onClose on the system back action', async () => {
  const onClose = jest.fn();
  await renderViewer(onClose);

  fireEvent(screen.getByText('Image 0'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
