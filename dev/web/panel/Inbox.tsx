import { LinkButton } from './LinkButton';
import { PerPhone, Section } from './Section';
import type { Table } from './table';

function showMail(html: string) {
  const page = new Blob([html], { type: 'text/html;charset=utf-8' });
  window.open(URL.createObjectURL(page));
}

export function Inbox({ desk: { mail }, phones }: Table) {
  return (
    <Section title="Inbox">
      {mail.length === 0 && (
        <p>Sign out and ask for a link. It arrives here.</p>
      )}
      {mail
        .map(({ to, subject, text, html }, index) => (
          <PerPhone
            key={index}
            note={`to ${to}`}
            label={
              <button className="plain" onClick={() => showMail(html)}>
                {subject}
              </button>
            }
          >
            {side => (
              <LinkButton
                phones={phones}
                side={side}
                signal="link"
                text={text}
              />
            )}
          </PerPhone>
        ))
        .reverse()}
    </Section>
  );
}
