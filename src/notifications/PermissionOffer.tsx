import { Notice } from '../components';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store';
import { permissionRead } from './state';

/** Offers notifications until the phone has been asked. The phone's own question follows only a tap. */
export function PermissionOffer({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  const { push, surfaces } = useServices();
  const dispatch = useAppDispatch();
  const isUnasked = useAppSelector(state => state.pushPermission === 'unasked');

  async function ask() {
    dispatch(permissionRead(await push.requestPermission()));
    // Android's Lock Screen vote needs the same permission.
    surfaces.refresh().catch(console.warn);
  }

  return (
    isUnasked && (
      <Notice
        icon="notifications"
        title={title}
        message={message}
        action={{ label: 'Turn on notifications', onPress: ask }}
      />
    )
  );
}
