import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

export const workoutIcons = {
  easy: Leaf,
  tempo: Gauge,
  interval: Zap,
  long: Route,
  walkrun: Footprints,
  test5k: Timer,
};
