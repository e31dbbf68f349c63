declare module "*.png" {
  const file: number;
  export default file;
}
