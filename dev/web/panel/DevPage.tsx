import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain';
import { stackAddress } from '../../addresses';
import { changeDesk, readDesk, type DeskState } from '../../desk';
import { logins } from '../../seed/logins';
import { phonePath, type PhoneHandle } from '../phone/launch';
import { Activity } from './Activity';
import { Inbox } from './Inbox';
import { Logins } from './Logins';
import { Masthead } from './Masthead';
import { Notifications } from './Notifications';
import { Server } from './Server';
import { Switches } from './Switches';
import { sides, type Side } from './table';
import { Widgets } from './Widgets';

const sections = [
  Logins,
  Notifications,
  Widgets,
  Inbox,
  Activity,
  Switches,
  Server,
];

const holders = { left: logins.maya, right: logins.jonas };

export function DevPage({ firstDesk }: { firstDesk: DeskState }) {
  const [desk, setDesk] = useState(firstDesk);
  const [{ left, right }, setPhones] = useState<
    Partial<Record<Side, PhoneHandle>>
  >({});

  useEffect(() => {
    const timer = setInterval(() => readDesk().then(setDesk, noop), SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <main>
      {sides.map(side => (
        <iframe
          key={side}
          className={side}
          title={`The ${side} phone`}
          allow="clipboard-read; clipboard-write"
          src={phonePath({
            // A new stack has a new database, so it gets new phones.
            name: `${side}-${desk.startedAt}`,
            server: stackAddress,
            position: desk.center,
            uid: holders[side].uid,
            allowsNotifications: true,
          })}
          onLoad={({ currentTarget: { contentWindow } }) =>
            setPhones(phones => ({ ...phones, [side]: contentWindow?.phone }))
          }
        />
      ))}
      <aside>
        <Masthead restaurants={desk.restaurants} />
        {left &&
          right &&
          sections.map(Section => (
            <Section
              key={Section.name}
              desk={desk}
              change={settings => changeDesk(settings).then(setDesk)}
              phones={{ left, right }}
            />
          ))}
      </aside>
    </main>
  );
}
