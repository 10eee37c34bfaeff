import { useShowToast } from '../../../../src/components/shared/Toast';
import { strings } from '../../../../src/localization/strings';
import { usePhoneServices } from '../../../../src/services/ServicesContext';

export function useOpenInBrowser(): (url: string) => void {
  const services = usePhoneServices();
  const showToast = useShowToast();
  return url => {
    services
      .openInBrowser(url)
      .catch(() => showToast({ message: strings.phone.openFailed }));
  };
}
