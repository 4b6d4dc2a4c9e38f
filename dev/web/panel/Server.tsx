import moment from 'moment';
import { DAY, HOUR, MINUTE } from '../../../domain';
import type { Table } from './table';

const leaps = { '10 min': 10 * MINUTE, '1 hour': HOUR, '1 day': DAY };

export function Server({ desk, change, phones }: Table) {
  async function moveClock(leap: number) {
    await change({ clockOffset: desk.clockOffset + leap });
    // A phone asks the time whenever its connection comes back.
    for (const { controls } of Object.values(phones)) {
      const wasOffline = controls.isOn('offline');
      controls.set('offline', true);
      controls.set('offline', wasOffline);
    }
  }

  return (
    <section>
      <h2 className="line">Server</h2>
      <label className="line">
        <span className="label">Google is failing</span>
        <span className="cell">
          <input
            type="checkbox"
            role="switch"
            disabled={desk.restaurants === 'google'}
            checked={desk.isGoogleFailing}
            onChange={({ target }) =>
              change({ isGoogleFailing: target.checked })
            }
          />
        </span>
      </label>
      <div className="line">
        <div className="label">
          Clock
          <small>
            {moment().add(desk.clockOffset).format('ddd D MMM, HH:mm')}
          </small>
        </div>
        {Object.entries(leaps).map(([label, leap]) => (
          <button key={label} onClick={() => moveClock(leap)}>
            +{label}
          </button>
        ))}
      </div>
    </section>
  );
}
