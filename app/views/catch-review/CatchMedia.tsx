import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useFileUri} from '../../helpers/useFileUri';
import {useAccountContext} from '../../session/hooks';
import {downloadCatchVideo} from '../../sync/catches/downloadCatchFile';
import type {CatchProps} from './CatchLoader';
import {CatchPicture} from './CatchPicture';
import {CatchVideo} from './CatchVideo';
import {messages} from './messages';

const styles = StyleSheet.create({
  playButton: {position: 'absolute', left: 0, bottom: 0, borderRadius: 0},
});

/** The catch's picture, or its video when asked for or when there is no picture yet. */
export const CatchMedia = ({fish}: CatchProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const videoUri = useFileUri(fish.videoFileName);
  const [isVideoRequested, setIsVideoRequested] = useState(false);
  const hasPicture = (fish.pictureFileName ?? fish.thumbnailFileName) !== null;
  const aspectRatio = fish.overlayGeometry
    ? fish.overlayGeometry.width / fish.overlayGeometry.height
    : undefined;

  const [playVideo, isDownloading] = useAsyncAction(async () => {
    if (!videoUri) {
      await downloadCatchVideo(context, fish.id);
    }
    setIsVideoRequested(true);
  });

  if (videoUri && (isVideoRequested || !hasPicture)) {
    return (
      <CatchVideo
        uri={videoUri}
        aspectRatio={aspectRatio}
        onShowPicture={
          hasPicture ? () => setIsVideoRequested(false) : undefined
        }
      />
    );
  }

  return (
    <View>
      <CatchPicture fish={fish} aspectRatio={aspectRatio} />
      {fish.mediaType === 'video' && (videoUri || fish.media) && (
        <Button
          icon="play-circle"
          label={intl.formatMessage(messages.playVideo)}
          loading={isDownloading}
          onPress={playVideo}
          style={styles.playButton}
        />
      )}
    </View>
  );
};
