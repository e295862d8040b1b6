import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Skeleton} from '../../../components/Skeleton';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';

const FAILURE_TITLE = 'Not on this phone yet';
const LAST_LINE_WIDTHS = ['55%', '80%', '40%'] as const;
const LINE_HEIGHT = 16;

function LessonSkeleton() {
  const {tw} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the lesson"
      style={tw`gap-8 pt-2`}>
      {LAST_LINE_WIDTHS.map(width => (
        <View key={width} style={tw`gap-3`}>
          <Skeleton height={LINE_HEIGHT} />
          <Skeleton height={LINE_HEIGHT} />
          <Skeleton height={LINE_HEIGHT} />
          <Skeleton height={LINE_HEIGHT} width={width} />
        </View>
      ))}
    </View>
  );
}

/** Syncs to download a missing body. The reader unmounts it on success. */
export function LessonDownload() {
  const {syncEngine} = useMemberSession();
  const [isDownloading, setIsDownloading] = useState(true);
  useAnnouncement(isDownloading ? null : FAILURE_TITLE);

  useEffect(() => {
    if (isDownloading) {
      const endDownload = () => setIsDownloading(false);
      syncEngine.syncNow().then(endDownload, endDownload);
    }
  }, [isDownloading, syncEngine]);

  if (isDownloading) {
    return <LessonSkeleton />;
  }
  return (
    <EmptyState
      illustration={<IconTile icon="cloud-off-outline" size="large" />}
      title={FAILURE_TITLE}
      message="This lesson needs a connection once. After that you can read it anywhere.">
      <Button title="Retry" onPress={() => setIsDownloading(true)} />
    </EmptyState>
  );
}
