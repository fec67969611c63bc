import { mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { confirm } from '../../services/dialogs';

/** Deletes the record of the surrounding FormScreen and leaves it. If the server refuses, the form stays as it is. */
const DeleteRecordButton = ({ records, message }) => {
  const navigation = useNavigation();
  const { initialValues, dirty, resetForm } = useFormikContext();
  const [isDeleted, setIsDeleted] = useState(false);
  const noun = records.entity.label.toLowerCase();

  // Only once the form is reset, or leaving would ask about its changes.
  useEffect(() => {
    if (isDeleted && !dirty) navigation.goBack();
  }, [isDeleted, dirty, navigation]);

  const remove = async () => {
    if (!(await confirm({ title: `Delete this ${noun}?`, message, action: 'Delete', danger: true }))) return;
    await records.remove(initialValues.id);
    resetForm();
    setIsDeleted(true);
  };

  return <Button saves kind="dangerText" icon={mdiTrashCanOutline} label={`Delete ${noun}`} onPress={remove} style={{ alignSelf: 'flex-start' }} />;
};

export default DeleteRecordButton;
