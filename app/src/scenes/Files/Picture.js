import { useState } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import { usePicture } from '../../queries/files';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';
import { nameOf } from './describeFile';

const SHARE_OF_WINDOW = 0.55;

const Picture = ({ file }) => {
  const query = usePicture(file);
  const [isBroken, setIsBroken] = useState(false);
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  if (isBroken) return <Empty message="This picture cannot be shown." hint="Download it to try another app." />;
  return (
    <Loaded query={query}>
      {(uri) => (
        <Image
          source={{ uri }}
          accessibilityLabel={nameOf(file)}
          resizeMode="contain"
          onError={() => setIsBroken(true)}
          style={{ height, borderRadius: radius.card, backgroundColor: colors.card }}
        />
      )}
    </Loaded>
  );
};

export default Picture;
