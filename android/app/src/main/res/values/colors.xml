<resources>
    <color name="accent">#4F46E5</color>
    <color name="background">#EEF1F7</color>
    <color name="primary">#4F46E5</color>
</resources>
