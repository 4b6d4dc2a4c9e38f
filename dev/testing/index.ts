export { eventually } from './eventually';
export { headlessPhone } from './headlessPhone';
export { freshEmail, freshId, type TestPerson } from './people';
export { startTestServer, type TestServer } from './startTestServer';
export { joinStack } from './joinStack';
