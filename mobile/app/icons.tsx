export { IconShop as default } from "@/components/icons/IconShop";
