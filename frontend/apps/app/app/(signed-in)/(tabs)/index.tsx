export { FoldersScreen as default } from "@/components/folders/FoldersScreen"
