<resources>
    <color name="accent">#4F46E5</color>
    <color name="background">#F8FAFC</color>
    <color name="primary">#4F46E5</color>
</resources>
