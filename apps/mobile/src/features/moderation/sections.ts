import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";

export const sections = [
  { name: "index", href: "/moderation", label: "Queue", icon: TrayIcon },
  { name: "students", href: "/moderation/students", label: "Students", icon: UsersIcon },
  { name: "resources", href: "/moderation/resources", label: "Resources", icon: LifebuoyIcon },
  { name: "insights", href: "/moderation/insights", label: "Insights", icon: ChartBarIcon },
  { name: "audit", href: "/moderation/audit", label: "Audit log", icon: ClipboardTextIcon },
] as const;
