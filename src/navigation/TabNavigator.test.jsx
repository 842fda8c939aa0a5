import { screen } from '@testing-library/react-native';
import { enterPin, pressButton } from '../../test/actions';
import { createMemoryStorage } from '../../test/memoryStorage';
import { renderApp } from '../../test/renderApp';
import { openTab, renderTab } from '../../test/renderTab';

test.each([
  ['Care Log', 'No entries yet.'],
  ['Weekly', 'No sessions this week.'],
])('after First run on a fresh install, %s says "%s"', async (tabName, expected) => {
  await renderApp({ storage: createMemoryStorage() });
  await pressButton('Continue');
  await enterPin('2468');
  await enterPin('2468');

  await openTab(tabName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('marks only the open tab as selected', async () => {
  await renderTab('Weekly');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Weekly');
});
