import { createDeferredRoute } from "@/features/deferred/DeferredScreen";

export default createDeferredRoute("LanguagesScreen");
