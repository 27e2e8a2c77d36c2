export { TrashScreen as default } from "@/components/folders/TrashScreen"
