<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="270"
    android:startColor="#12907F"
    android:endColor="#0F766E" />
</shape>
