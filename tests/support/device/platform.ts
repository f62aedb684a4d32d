// All that expo-sqlite needs of React Native, for tests that run under plain Node.
export const Platform = { OS: 'ios' };
