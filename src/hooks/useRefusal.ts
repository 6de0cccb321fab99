import { useNavigation } from '@react-navigation/native';
import { t } from '@/locales';
import { LIMITS, type Refusal } from '@/rules/limits';
import { useActions } from './planner';

/** Tells the user why an action changed nothing, and returns whether it went through. */
export const useRefusal = (): ((refusal: Refusal | null) => boolean) => {
  const navigation = useNavigation();
  const { announce, feel } = useActions();
  return (refusal) => {
    if (refusal === 'needsPro') navigation.navigate('Upgrade');
    else if (refusal) {
      feel('error');
      announce({ body: t(`refusal.${refusal}`, LIMITS) });
    }
    return refusal === null;
  };
};
