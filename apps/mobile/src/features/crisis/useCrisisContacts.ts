import { countryOfRegion, type CrisisContacts, crisisContacts } from "@porchlight/domain/crisisContacts";
import { useLocales } from "expo-localization";
import { useCampus } from "@/features/session/session";

/** The campus's contacts; before sign-in, those of the device's region. */
export function useCrisisContacts(): CrisisContacts {
  const [locale] = useLocales();
  const campus = useCampus();
  return crisisContacts[campus?.country ?? countryOfRegion(locale.regionCode)];
}
