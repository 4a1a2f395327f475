import { standInModule } from './stand-in-module';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

const flatten = (node) => [node, ...node.children.flatMap(flatten)];

/** Fabric's native side: it keeps the tree of views that React commits, and sends events back. */
export function createViewTree(toAppValue) {
  let roots = [];
  let dispatch;
  const laidOut = new Set();
  const all = () => roots.flatMap(flatten);
  const send = (node, event, payload) =>
    dispatch(node.handle, event, toAppValue({ target: node.tag, ...payload }));
  /** Like a native shadow node, it shows the app no fields. */
  function createNode(fields) {
    const node = toAppValue({});
    for (const [name, value] of Object.entries(fields))
      Object.defineProperty(node, name, { value });
    return node;
  }
  const clone = ({ tag, name, handle, props }, changes, children) =>
    createNode({ tag, name, handle, props: { ...props, ...changes }, children });

  /** Nothing is measured: each view is told once that it fills the screen. */
  function layOut() {
    for (const node of all().filter(({ tag }) => !laidOut.has(tag))) {
      laidOut.add(node.tag);
      if (node.props.onLayout) send(node, 'topLayout', { layout: SCREEN });
      if (node.name === 'RNCSafeAreaProvider')
        send(node, 'topInsetsChange', {
          frame: SCREEN,
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        });
    }
  }

  const uiManager = standInModule({
    unstable_DefaultEventPriority: 0,
    unstable_getCurrentEventPriority: () => 0,
    registerEventHandler: (handler) => (dispatch = handler),
    createNode: (tag, name, _root, props, handle) =>
      createNode({ tag, name, props: { ...props }, handle, children: [] }),
    cloneNode: (node) => clone(node, {}, [...node.children]),
    cloneNodeWithNewProps: (node, props) => clone(node, props, [...node.children]),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => (roots = set),
  });

  function labelled(pattern) {
    const node = all().findLast(({ props }) => pattern.test(props.accessibilityLabel));
    if (!node) throw new Error(`Nothing is labelled ${pattern}.`);
    return node;
  }

  const textOf = (node) =>
    flatten(node)
      .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ''))
      .join('');
  return {
    uiManager,
    all,
    layOut,
    texts: () =>
      all()
        .filter(({ name }) => name === 'RCTText')
        .map(textOf),
    tap: (label) => send(labelled(label), 'topClick'),
    /** The names of the native views under a label. */
    viewsUnder: (label) => flatten(labelled(label)).map(({ name }) => name),
  };
}
