export { ArticleScreen as default } from "@/features/content/reader/ArticleScreen";
