import { toast } from '../components';
import { useServices } from '../context/ServicesContext';

export function useOpenLink() {
  const { links } = useServices();
  return (url: string) =>
    links
      .open(url)
      .catch(() =>
        toast('No app on this phone can open that.', { tone: 'error' }),
      );
}
