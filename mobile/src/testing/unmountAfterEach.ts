import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own afterEach yields to the event loop before it unmounts, so the app's timers
// would update state outside act(). This file is loaded first, so that its hook runs first.
afterEach(cleanupAsync);
