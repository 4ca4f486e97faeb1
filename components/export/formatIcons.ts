import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Images from 'lucide-react-native/icons/images';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Package from 'lucide-react-native/icons/package';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquarePlay from 'lucide-react-native/icons/square-play';
import type {ExportFormat} from '../../models';

export const FORMAT_ICONS: Record<ExportFormat, LucideIcon> = {
  mp4Landscape: MonitorPlay,
  mp4Portrait: Smartphone,
  mp4Square: SquarePlay,
  html: Globe,
  pdf: FileText,
  markdown: Hash,
  screenshots: Images,
  zip: Package,
};
