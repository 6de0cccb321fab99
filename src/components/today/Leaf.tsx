import { useState, type FC } from 'react';
import { View } from 'react-native';
import { t } from '@/locales';
import { Icon } from '../base/Icon';
import { useMotion } from '../motion';

/** Shows a leaf while `grown`. One that is earned while on the screen grows; one that was there already just is. */
export const Leaf: FC<{ grown: boolean; size?: number }> = ({ grown, size = 22 }) => {
  const { Grow } = useMotion();
  const [wasThere, setWasThere] = useState(grown);
  if (wasThere && !grown) setWasThere(false);
  if (!grown) return null;
  const leaf = <Icon name="leaf" tone="leaf" size={size} />;
  return (
    <View accessible role="img" aria-label={t('today.leaf')}>
      {wasThere ? leaf : <Grow>{leaf}</Grow>}
    </View>
  );
};
