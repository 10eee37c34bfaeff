import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../../../src/components/shared/Toast';
import type { PhoneNavigation } from '../navigation/routes';

/** Returns a function that confirms an account request and closes its form. */
export function useFinishAccountStep(): (message: string) => void {
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  return message => {
    showToast({ message });
    // The user may have left the form while the request ran.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
