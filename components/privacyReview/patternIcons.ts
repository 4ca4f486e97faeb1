import type {LucideIcon} from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Type from 'lucide-react-native/icons/type';
import type {PatternType} from '../../models';

export const PATTERN_ICONS: Record<PatternType, LucideIcon> = {
  email: Mail,
  phone: Phone,
  cardNumber: CreditCard,
  iban: Landmark,
  token: KeyRound,
  customText: Type,
  manual: SquareDashed,
};
