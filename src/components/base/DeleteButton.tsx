import { useState, type FC } from 'react';
import { useActions } from '@/hooks/planner';
import { t } from '@/locales';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DeleteProps {
  title: string;
  body: string;
  onDelete(): void;
}

export const DeleteSheet: FC<DeleteProps & { onClose(): void }> = ({ title, body, onDelete, onClose }) => {
  const { feel } = useActions();
  const onPress = (): void => {
    feel('press');
    onClose();
    onDelete();
  };
  return (
    <Sheet
      title={title}
      body={body}
      onClose={onClose}
      confirm={{ kind: 'danger', label: t('action.confirmDelete'), onPress }}
    />
  );
};

/** Asks before it deletes. */
export const DeleteButton: FC<DeleteProps> = (props) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" icon="trash-outline" label={t('action.delete')} onPress={() => setAsking(true)} />
      {asking && <DeleteSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
};
