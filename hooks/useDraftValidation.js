import { useCallback, useRef } from "react";
import { LifestyleContent } from "../utils/schemas/lifestyle.js";
import { useProblems } from "./common/useProblems.js";

/** `validateDraft` throws for an invalid `content`, after it scrolls to the first invalid field or item. */
export function useDraftValidation(content, expandItem) {
  const { problems: fieldErrors, check: validateContent } = useProblems(
    LifestyleContent,
    content,
  );
  const scrollRef = useRef(null);
  const scrollTargetId = useRef(null);

  function revealField(fieldPath) {
    const [fieldName, itemIndex] = fieldPath.split(".");
    if (fieldName === "items" && itemIndex !== undefined) {
      scrollTargetId.current = content.items[itemIndex].id;
      expandItem(scrollTargetId.current);
    } else if (fieldName === "tags") {
      scrollRef.current.scrollToEnd({ animated: false });
    } else {
      scrollRef.current.scrollTo({ y: 0, animated: false });
    }
  }

  function validateDraft() {
    try {
      validateContent();
    } catch (error) {
      revealField(error.details.paths[0]);
      throw error;
    }
  }

  // An item's offset is known only after it has expanded.
  const handleItemLayout = useCallback((itemId, layoutEvent) => {
    if (itemId !== scrollTargetId.current) return;
    scrollTargetId.current = null;
    scrollRef.current.scrollTo({
      y: layoutEvent.nativeEvent.layout.y,
      animated: false,
    });
  }, []);

  return { fieldErrors, validateDraft, scrollRef, handleItemLayout };
}
