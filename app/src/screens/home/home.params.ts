export type HomeParams = { Home: undefined; Menu: undefined };
