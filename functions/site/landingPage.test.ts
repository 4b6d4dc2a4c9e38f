import { sendLandingPage } from './landingPage';

test('whatever a landing page is given stays text', () => {
  const markup = '"><script>alert(1)</script>';
  const response = {
    set: () => response,
    type: () => response,
    send: jest.fn(),
  };

  sendLandingPage(response, {
    title: markup,
    text: markup,
    code: markup,
    footnote: markup,
    button: { label: markup, url: markup },
  });

  const [html] = response.send.mock.calls[0];
  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect(html).not.toContain('<script');
});
