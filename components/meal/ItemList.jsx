import AmountDoubt from './AmountDoubt.jsx';
import ItemRow from './ItemRow.jsx';

/** A meal's rows, with the parts of a split or combined item indented under it. */
const ItemList = ({ items, onOpen, onRelink, depth = 0, dividedFirst = false }) =>
  items.flatMap((item, index) => [
    <ItemRow
      key={item.id}
      item={item}
      depth={depth}
      divided={depth === 0 && (index > 0 || dividedFirst)}
      onOpen={onOpen}
      onRelink={onRelink}
    />,
    // Only a meal that is being edited can take an answer.
    item.amountUnsure && onRelink && <AmountDoubt key={`${item.id} doubt`} item={item} />,
    item.children.length > 0 && (
      <ItemList key={`${item.id} parts`} items={item.children} onOpen={onOpen} onRelink={onRelink} depth={depth + 1} />
    ),
  ]);

export default ItemList;
