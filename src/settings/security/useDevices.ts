import { useEffect, useState } from 'react';
import { Refusal, type Device } from '../../../domain';
import { devicesFeed } from '../../api/accounts';
import { signInThrough } from '../../auth/signInThunks';
import { useServices } from '../../context/ServicesContext';
import {
  act,
  useAppDispatch,
  useFeed,
  useRequest,
  useUserId,
} from '../../store';

export function useDevices() {
  const { device } = useServices();
  const all = useFeed(devicesFeed(useUserId()));
  const [thisPhone, setThisPhone] = useState<Pick<Device, 'id' | 'model'>>();

  useEffect(() => {
    device.describe().then(setThisPhone);
  }, [device]);

  const others = thisPhone && all.data?.filter(({ id }) => id !== thisPhone.id);
  return { thisPhone, others: { ...all, data: others } };
}

export function useSignOutOthers() {
  const dispatch = useAppDispatch();
  const { device } = useServices();

  return useRequest(async () => {
    const { id: deviceId } = await device.describe();
    const { problem } = await dispatch(
      signInThrough(act('signOutOtherDevices', { deviceId })),
    );
    if (problem) {
      throw new Refusal(problem.reason, problem.message);
    }
  });
}
