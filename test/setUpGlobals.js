// React Native defines `self`, and browser builds of libraries rely on it.
global.self = global;
