import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('recovers from a render error when the user starts again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getContent = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getContent.mockImplementation(() => 'Recovered');
  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
