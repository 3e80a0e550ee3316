export { OfferScreen as default } from "@/features/matching/offer/OfferScreen";
