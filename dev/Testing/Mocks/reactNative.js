// The real package with its exports cached. Each is a getter that calls require(), which is slow in
// Jest and would run once per rendered element.
const exportsByName = Object.create(null);

module.exports = new Proxy(jest.requireActual("react-native"), {
  get: (reactNative, name) => (exportsByName[name] ??= reactNative[name]),
});
