import { mdiFileUploadOutline, mdiImagePlusOutline } from '@mdi/js';
import { useState } from 'react';
import { Linking } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { pickFiles, pickPhotos } from '../../services/files';

const NO_PHOTO_ACCESS = 'This app is not allowed to open your photos. You can allow it in the settings.';

const AddFiles = ({ onPicked, grow }) => {
  const [isDenied, setIsDenied] = useState(false);

  const addWith = (picker) => async () => {
    setIsDenied(false);
    try {
      onPicked(await picker());
    } catch (error) {
      if (error.code !== 'permission') throw error;
      setIsDenied(true);
    }
  };

  return (
    <>
      <Row gap={10} wrap={!grow}>
        <Button saves grow={grow} kind="outlined" icon={mdiImagePlusOutline} label="Add photo" onPress={addWith(pickPhotos)} />
        <Button saves grow={grow} kind="outlined" icon={mdiFileUploadOutline} label="Add file" onPress={addWith(pickFiles)} />
      </Row>
      {isDenied ? (
        <Banner
          role="alert"
          message={NO_PHOTO_ACCESS}
          action={<Button small kind="dangerText" label="Open settings" onPress={() => Linking.openSettings()} />}
        />
      ) : null}
    </>
  );
};

export default AddFiles;
