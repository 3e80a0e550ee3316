import { AuditScreen } from "./audit/AuditScreen";
import { InsightsScreen } from "./insights/InsightsScreen";
import { ItemScreen } from "./item/ItemScreen";
import { QueueScreen } from "./queue/QueueScreen";
import { CampusResourcesScreen } from "./resources/CampusResourcesScreen";
import { SectionTabs } from "./SectionTabs";
import { StudentsScreen } from "./students/StudentsScreen";

/** One import, so that the web build makes one chunk of the whole area. */
export const screens = {
  SectionTabs,
  QueueScreen,
  ItemScreen,
  StudentsScreen,
  CampusResourcesScreen,
  InsightsScreen,
  AuditScreen,
};
