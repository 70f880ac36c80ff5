const { format } = require('node:util');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-sortables', () => ({ __esModule: true, default: require('./sortablesMock').sortablesMock }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// Testing Library counts an icon's glyph as part of a control's name, although the icon is aria-hidden.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Messages are collected and thrown after the test, because React swallows an error thrown inside console.error.
const consoleMessages = [];
console.warn = (...values) => consoleMessages.push(`console.warn: ${format(...values)}`);
console.error = (...values) => consoleMessages.push(`console.error: ${format(...values)}`);

function throwConsoleMessages() {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
}

afterEach(throwConsoleMessages);
// The last test unmounts after the hook above.
afterAll(throwConsoleMessages);

// Each test gets a new clock, which starts at `fakeTimers.now` of jest.config.js and has no timer of an earlier test.
beforeEach(() => {
  jest.useFakeTimers();
});
