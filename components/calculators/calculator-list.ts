import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Users from 'lucide-react-native/icons/users';

import type { CalculatorId } from './calculator-forms';

export const CALCULATORS: Record<CalculatorId, { path: Href; icon: LucideIcon }> = {
  emi: { path: '/calculators/emi', icon: Landmark },
  gst: { path: '/calculators/gst', icon: ReceiptIndianRupee },
  billSplit: { path: '/calculators/bill-split', icon: Users },
  rentSplit: { path: '/calculators/rent-split', icon: House },
  dateDifference: { path: '/calculators/date-difference', icon: CalendarRange },
  age: { path: '/calculators/age', icon: Cake },
};
