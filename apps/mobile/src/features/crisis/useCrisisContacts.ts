import { countryOfRegion, type CrisisContacts, crisisContacts } from "@porchlight/domain/crisisContacts";
import { useLocales } from "expo-localization";

/** The campus's contacts; before sign-in, those of the device's region. */
export function useCrisisContacts(): CrisisContacts {
  const [locale] = useLocales();
  return crisisContacts[countryOfRegion(locale.regionCode)];
}
