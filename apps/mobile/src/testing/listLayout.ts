// Stands in for FlashList's measuring: a list draws no rows until it has a size.
const size = () => ({ x: 0, y: 0, width: 390, height: 800 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: size,
  measureFirstChildLayout: size,
  measureItemLayout: size,
};
