import type { NotificationContent } from '@fineweight/core/notifications/notification';
import type { LucideIcon } from 'lucide-react-native';

import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

export const CATEGORY_ICONS: Record<NotificationContent['category'], LucideIcon> = {
  messages: MessageCircle,
  priceAlerts: ChartLine,
  wishMatches: Heart,
  community: Users,
  eventReminders: Calendar,
  account: ShieldCheck,
};
