import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Loaded } from '../components/ui/Loaded';
import { Page, TitleBar } from '../components/ui/Page';
import { useTrack } from '../features/tracks/queries';
import { TrackDetail } from '../features/tracks/TrackDetail';

export function TrackDetailScreen(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'TrackDetail'>>>();
  const query = useTrack(params.trackId);
  const isDeleted = query.data === null;
  const goBack = (): void => navigation.goBack();

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Page>
      {(!query.data || query.isError) && <TitleBar title="Track" onBack={goBack} />}
      <Loaded query={query}>
        {(track) => track && <TrackDetail track={track} onBack={goBack} />}
      </Loaded>
    </Page>
  );
}
