// The Firestore emulator hangs up after each reply without saying that it will. Node would send the next
// request down that connection and lose it, and WebChannel waits seconds before it tries again.
const send = global.fetch;

global.fetch = (...given) => {
  const request = new global.Request(...given);
  request.headers.set('connection', 'close');
  return send(request);
};

// Each WebChannel that closes leaves a timer of 45 seconds, which Jest would wait for.
global.setTimeout = new Proxy(setTimeout, {
  apply: (...call) => Reflect.apply(...call).unref(),
});
