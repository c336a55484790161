import { Redirect, useLocalSearchParams } from 'expo-router';

import { UNVALUED_CAUSES } from '@/core/collectionValue';
import { UnvaluedScreen } from '@/ui/value/UnvaluedScreen';

export default function UnvaluedRoute() {
  const params = useLocalSearchParams<{ cause: string }>();
  const cause = UNVALUED_CAUSES.find((knownCause) => knownCause === params.cause);
  return cause ? <UnvaluedScreen cause={cause} /> : <Redirect href="/value" />;
}
