// Firestore's build for Node speaks gRPC, and the emulator garbles the frames of a busy gRPC listener:
// https://github.com/firebase/firebase-tools/issues/8654. The browser build speaks WebChannel, as phones do.
module.exports = (path, options) =>
  options.defaultResolver(
    path,
    path === '@firebase/firestore'
      ? { ...options, conditions: ['browser', 'require'] }
      : options,
  );
