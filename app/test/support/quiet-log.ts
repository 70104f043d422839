// These tests provoke, by the thousand, the failures that the app logs.
console.warn = () => {};
