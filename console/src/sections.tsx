import type { CaseKind, OperatorRole } from '@ama/contract';
import {
  BadgeCheck,
  BookCheck,
  CircleHelp,
  Flag,
  Hourglass,
  KeyRound,
  ListChecks,
  Package,
  PackageSearch,
  Percent,
  ScrollText,
  Store,
  Truck,
  Users,
  UserX,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import type en from './locales/en.json';
import { Audit } from './pages/Audit';
import { FlagRules } from './pages/FlagRules';
import { Interest } from './pages/Interest';
import { Log } from './pages/Log';
import { Members } from './pages/Members';
import { Orders } from './pages/Orders';
import { OwnStore } from './pages/OwnStore';
import { Products } from './pages/Products';
import { Queue } from './pages/Queue';
import { Stores } from './pages/Stores';

export interface Section {
  name: keyof typeof en.section;
  icon: LucideIcon;
  page: ReactNode;
  queue?: CaseKind;
}

const queue = (kind: CaseKind, icon: LucideIcon): Section => ({
  name: kind,
  icon,
  page: <Queue key={kind} kind={kind} />,
  queue: kind,
});

/** What each role is shown. What it may do is the server's decision. */
export const SECTIONS: Record<OperatorRole, Section[]> = {
  compliance: [
    queue('identity', BadgeCheck),
    queue('transfer', Flag),
    queue('recovery', KeyRound),
    queue('payment', Hourglass),
    queue('order', PackageSearch),
    queue('topup', CircleHelp),
    queue('closedAccount', UserX),
    { name: 'members', icon: Users, page: <Members /> },
    { name: 'stores', icon: Store, page: <Stores /> },
    { name: 'rules', icon: ListChecks, page: <FlagRules /> },
    { name: 'interest', icon: Percent, page: <Interest /> },
    { name: 'audit', icon: BookCheck, page: <Audit /> },
    { name: 'log', icon: ScrollText, page: <Log /> },
  ],
  store: [
    { name: 'products', icon: Package, page: <Products /> },
    { name: 'orders', icon: Truck, page: <Orders /> },
    { name: 'store', icon: Store, page: <OwnStore /> },
  ],
};
