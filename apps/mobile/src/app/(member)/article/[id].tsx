import { createDeferredRoute } from "@/features/deferred/DeferredScreen";

export default createDeferredRoute("ArticleScreen");
